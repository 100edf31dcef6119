import { Router } from 'express';

export const forecastServer = () => Router();
