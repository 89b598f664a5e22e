/** A scene is a list of steps, each a function of the preview page, that leads to one state. */

export const openPreview = (scenario?) => app => app.open(scenario);
export const pressButton = key => app => app.pressButton(key);
export const pressRow = text => app => app.pressRow(text);
export const pressSettingRow = key => app => app.pressRow(app.t(key));
export const selectOption = key => app => app.selectOption(key);
export const selectTab = key => app => app.selectTab(key);
export const fillField = (key, text) => app => app.fillField(key, text);
export const waitForText = key => app => app.waitForText(key);
export const setFault = name => app => app.setFault(name);
export const addFault = fault => app => app.addFault(fault);
export const updateFirstServer = changes => app => app.updateFirstServer(changes);
export const goOffline = app => app.goOffline();

/** Keeps matching requests pending for longer than a scene takes. */
export const stallRequests = pattern => addFault({ pattern, responseDelayMs: 9000 });

export function addServer(name, changeConfiguration = configuration => configuration) {
  return async app => app.addServer(changeConfiguration(await app.getConfiguration(name)));
}

export const OPEN_FRANKFURT = [
  openPreview(),
  pressRow('Frankfurt'),
  app => app.page.getByRole('radio', { name: /\s3$/ }).waitFor(),
];
export const OPEN_EMPTY_SERVER = [
  openPreview('fresh'),
  addServer('Tashkent'),
  waitForText('keys.emptyTitle'),
];
