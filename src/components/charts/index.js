export { CalendarHeatmap } from './CalendarHeatmap';
export { DailyTotalsChart } from './DailyTotalsChart';
export { HeatmapLegend } from './HeatmapLegend';
export { HourChart } from './HourChart';
