import express from 'express';
import { Problem } from '#rules/problem';

const KB = 1024;

/** The most that a JSON body may hold, unless its route says otherwise. */
export const BODY_KB = 1024;

/** The same for a route that needs no sign-in. A megabyte of JSON can take a third of a second to read, during which nobody is served. */
export const PUBLIC_BODY_KB = 16;

// Any web page can make its visitor's browser post text or a form here. To post JSON it must ask first, and is never allowed.
const mayBeForeign = (req) => Boolean(req.get('Origin')) && req.get('Content-Length') !== '0' && req.is('json') === false;

/** Reads a JSON body, whatever type a program claims for it. Express would first read the whole of one that says it is too large. */
export const readJson = (kilobytes = BODY_KB) => {
  const parse = express.json({ limit: kilobytes * KB, type: () => true });
  const tooLarge = () => new Problem('too_large', `The request is larger than ${kilobytes} KB.`);
  return (req, res, next) => {
    if (mayBeForeign(req)) return next(new Problem('refused', 'A web page must send its request as application/json.'));
    if (req.headers['content-length'] > kilobytes * KB) return next(tooLarge());
    parse(req, res, (error) => {
      if (error?.type === 'entity.too.large') return next(tooLarge());
      next(error?.type === 'entity.parse.failed' ? new Problem('unreadable', 'The request is not valid JSON.') : error);
    });
  };
};
