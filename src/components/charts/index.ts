export { AreaChart, type DayPoint } from './AreaChart';
export { DayBars, type DaySeries } from './DayBars';
export { Legend } from './Legend';
export { StackedBar } from './StackedBar';
export { Timeline } from './Timeline';
