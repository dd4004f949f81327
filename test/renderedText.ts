import { screen } from '@testing-library/react-native';

/** Returns every string that a user can see or a screen reader can present, on all mounted screens. */
export function listRenderedText(node = screen.container) {
  if (typeof node === 'string') return [node];
  const { accessibilityLabel, accessibilityActions = [], placeholder, value } = node.props;
  const labels = [
    accessibilityLabel,
    node.props['aria-label'],
    placeholder,
    value,
    ...accessibilityActions.map(({ label }) => label),
  ];
  return [
    ...labels.filter((label) => typeof label === 'string'),
    ...node.children.flatMap((child) => listRenderedText(child)),
  ];
}
