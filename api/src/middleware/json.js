import express from 'express';
import { Problem } from '#rules/problem';

const KB = 1024;

/** The most that a JSON body may hold, unless its route says otherwise. */
export const BODY_KB = 1024;

/** Reads a JSON body, whatever type it claims. Express would first read the whole of one that says it is too large. */
export const readJson = (kilobytes = BODY_KB) => {
  const parse = express.json({ limit: kilobytes * KB, type: () => true });
  const tooLarge = () => new Problem('too_large', `The request is larger than ${kilobytes} KB.`);
  return (req, res, next) => {
    if (req.headers['content-length'] > kilobytes * KB) return next(tooLarge());
    parse(req, res, (error) => {
      if (error?.type === 'entity.too.large') return next(tooLarge());
      next(error?.type === 'entity.parse.failed' ? new Problem('unreadable', 'The request is not valid JSON.') : error);
    });
  };
};
