import { requireChromium, requireEmulatorTools } from './prerequisites.js';

requireEmulatorTools();
requireChromium();
