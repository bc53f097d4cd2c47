import type {Services} from '../services';
import {requiredContext} from './requiredContext';

export const [ServicesContext, useServices] =
  requiredContext<Services>('Services');
