import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { settleApp } from './launchApp';

const DATE_PARTS = /^\w{3}, (\w{3}) \d+, (\d{4})$/;

/** On iOS a tab has the role of a button, inside a tab list. */
function isTab(element) {
  return element !== null && (element.props.role === 'tablist' || isTab(element.parent));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getField(label) {
  return screen.getByLabelText(label);
}

/** Returns the value of a figure or a picker, which VoiceOver reads as "label, value". */
export function getFigure(label) {
  const prefix = `${label}, `;
  const pattern = new RegExp(`^${prefix.replace(/[()]/g, '\\$&')}`);
  const { props } = screen.getByLabelText(pattern);
  return (props['aria-label'] ?? props.accessibilityLabel).slice(prefix.length);
}

/** Lists the texts inside the button or row that shows `name`. */
export function listRowTexts(name) {
  return getButton(name)
    .findAll(node => node.type === 'Text')
    .map(node => node.children.filter(child => typeof child === 'string').join(''));
}

export function listAlerts() {
  return screen.queryAllByRole('alert').map(alert => alert.children.join(''));
}

export async function fireAndSettle(element, eventName, ...eventArguments) {
  fireEvent(element, eventName, ...eventArguments);
  await settleApp();
}

/** Presses each named button in turn. */
export async function pressButtons(...names) {
  for (const name of names) await fireAndSettle(getButton(name), 'press');
}

export function getTab(name) {
  return screen.getAllByRole('button', { name }).find(isTab);
}

export function selectTab(name) {
  return fireAndSettle(getTab(name), 'press');
}

export function selectChip(name) {
  return fireAndSettle(screen.getByRole('radio', { name }), 'press');
}

export function setSwitch(name, isOn) {
  return fireAndSettle(screen.getByRole('switch', { name }), 'valueChange', isOn);
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    await act(async () => fireEvent.changeText(getField(label), text));
}

/** Picks `fullDate`, such as "Mon, Jun 2, 2025", through the calendar's year and month jump. */
export async function pickDate(fullDate, label = 'Date') {
  const [, month, year] = DATE_PARTS.exec(fullDate);
  await pressButtons(new RegExp(`^${label}, `));
  await fireAndSettle(screen.getByHintText('Choose a month and year'), 'press');
  await fireAndSettle(screen.getByText(year), 'press');
  await fireAndSettle(screen.getByText(month), 'press');
  await fireAndSettle(screen.getByLabelText(fullDate), 'press');
}

export async function pickCurrency(code) {
  await pressButtons(/^Currency, /, code);
}

export async function pullToRefresh() {
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await settleApp();
}

export async function openAsset(name) {
  await selectTab('Assets');
  await pressButtons(name);
}

/** Opens the row of the trade, lot or price that shows `dateText` on an asset's detail screen. */
export async function openAssetRow(name, dateText) {
  await openAsset(name);
  await pressButtons(dateText);
}
