import { screen } from '@testing-library/react-native';
import { KeyAvatar } from '../../src/components/KeyAvatar';
import { Touchable } from '../../src/components/Touchable';

export const getButton = name => screen.getByRole('button', { name });
export const getHeading = name => screen.getByRole('heading', { name });
export const getAlert = name => screen.getByRole('alert', { name });

export function getListedKeyNames(rowTestId = 'key-row') {
  const rows = screen.queryAllByTestId(rowTestId);
  // The list recycles its cells, so their order in the tree is not their order on screen.
  return rows
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map(row => row.findByType(KeyAvatar).props.accessKey.name);
}

function getListIndex(node) {
  return node.props.index ?? getListIndex(node.parent);
}

/** A row passes new props to its root element exactly when it renders. */
export async function countKeyRowRenders(action) {
  const getRowProps = () =>
    screen
      .UNSAFE_getAllByType(Touchable)
      .map(node => node.props)
      .filter(props => props.testID === 'key-row');
  const previousProps = new Set(getRowProps());
  await action();
  return getRowProps().filter(props => !previousProps.has(props)).length;
}

export function getVisibleTexts() {
  return screen
    .getAllByText(/\S/)
    .flatMap(node => node.children.filter(child => typeof child === 'string'));
}

export function getMetricCard(label) {
  return screen
    .getAllByTestId('metric-card')
    .find(card => card.findAll(node => node.props.children === label).length > 0);
}
