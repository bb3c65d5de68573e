import { Router } from 'express';
import type { AppContext } from '../context';

export function createBaseMapRouter(_context: AppContext): Router {
  return Router();
}
