import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../../src/App';
import { createFakeEnvironment, createLiveEnvironment, IS_LIVE } from './environment';
import './preview.css';
import { applyScenarioParameter } from './scenarios';
import { Workbench } from './Workbench';

const MIN_WORKBENCH_WIDTH = 760;

// Hides inactive tabs, which is the default on a phone.
enableScreens();
applyScenarioParameter();
const root = createRoot(document.getElementById('root') ?? document.body);

if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  // The workbench loads this page again in a phone-sized frame.
  root.render(<Workbench />);
} else {
  const environment = IS_LIVE ? createLiveEnvironment() : await createFakeEnvironment();
  window.kalitPreview = environment;
  window.parent.dispatchEvent(new Event('kalit-preview-ready'));
  root.render(<App platform={environment.platform} />);
}
