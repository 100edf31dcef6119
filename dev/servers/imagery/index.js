import { Router } from 'express';

export const imageryServer = () => Router();
