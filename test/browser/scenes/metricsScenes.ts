import {
  addServer,
  goOffline,
  OPEN_EMPTY_SERVER,
  OPEN_FRANKFURT,
  openPreview,
  pressButton,
  pressRow,
  selectOption,
  selectTab,
  setFault,
  stallRequests,
  updateFirstServer,
} from './steps';

const openActivityTab = selectTab('activityTab');
const openStatisticsTab = selectTab('statisticsTab');
const waitForChart = app => app.page.getByTestId('chart-readout').waitFor();
const scrollToLocations = app =>
  app.page.getByTestId('traffic-share-row').first().scrollIntoViewIfNeeded();

const UNUSED_KEY = { id: '0', name: 'Guest', limitBytes: null, countryCode: 'UZ', sessions: [] };
const OPEN_EXPENSIVE_WINDOW = [
  openPreview(),
  pressRow('Amsterdam'),
  openStatisticsTab,
  selectOption('time.window.30d'),
];

export const METRICS_SCENES = {
  activity: [...OPEN_FRANKFURT, openActivityTab],
  'activity-checking': [openPreview(), pressRow('Old server'), openActivityTab],
  'activity-nobody': [
    openPreview('fresh'),
    updateFirstServer({ keys: [UNUSED_KEY] }),
    addServer('Frankfurt'),
    openActivityTab,
  ],
  'activity-no-keys': [...OPEN_EMPTY_SERVER, openActivityTab],
  'activity-failed': [
    openPreview(),
    setFault('metricsError'),
    pressRow('Frankfurt'),
    openActivityTab,
  ],
  'activity-unreachable': [openPreview(), pressRow('Helsinki'), openActivityTab],
  statistics: [...OPEN_FRANKFURT, openStatisticsTab, waitForChart],
  'statistics-7d': [
    ...OPEN_FRANKFURT,
    openStatisticsTab,
    selectOption('time.window.7d'),
    waitForChart,
    scrollToLocations,
  ],
  'statistics-loading': [...OPEN_FRANKFURT, stallRequests(/metrics/), openStatisticsTab],
  'statistics-failed': [...OPEN_FRANKFURT, setFault('metricsError'), openStatisticsTab],
  'statistics-offline': [...OPEN_FRANKFURT, goOffline, openStatisticsTab],
  'statistics-no-traffic': [...OPEN_EMPTY_SERVER, openStatisticsTab],
  'statistics-on-request': OPEN_EXPENSIVE_WINDOW,
  'statistics-chart-on-request': [...OPEN_EXPENSIVE_WINDOW, pressButton('statistics.load')],
  'statistics-old-server': [openPreview(), pressRow('Old server'), openStatisticsTab],
};
