import { statusRoute } from '@/api/esi';
import type { Route } from '@/api/route';
import type { Section } from '../section';
import { characterSections } from './character';
import { universeSections } from './universe';

export const sections: readonly Section[] = [...universeSections, ...characterSections];

export const calledRoutes: Route[] = [statusRoute, ...sections.flatMap(({ calls }) => calls)];
