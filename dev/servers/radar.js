import { Router } from 'express';

export const radarServer = () => Router();
