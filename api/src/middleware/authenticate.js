import passport from 'passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import { Problem } from '#rules/problem';
import { listOf } from '#rules/text';
import { keyFor } from '../secrets.js';
import { memberOfSession } from '../accounts/sessions.js';

passport.use(
  new Strategy(
    {
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      secretOrKeyProvider: (_req, _token, done) => done(null, keyFor('access')),
      algorithms: ['HS256'],
    },
    (claims, done) => memberOfSession(claims).then((member) => done(null, member), done)
  )
);

/** Lets in only signed-in members with one of the roles, as `req.member`. */
export const authenticate = (roles) => (req, res, next) =>
  passport.authenticate('jwt', { session: false }, (error, member) => {
    if (error || !member) return next(error ?? new Problem('signed_out'));
    if (!roles.includes(member.role)) return next(new Problem('refused', `Only ${listOf(roles.map((role) => `${role}s`))} can do this.`));
    req.member = member;
    next();
  })(req, res, next);
