import type { Section } from '../../section';
import { openOrders, orderHistory } from './orders';

export const orderSections: Section[] = [openOrders, orderHistory];
