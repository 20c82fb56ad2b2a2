import { fireEvent, screen } from '@testing-library/react-native';

/** The phone's map is drawn once its width is known. */
export async function layOutMap(label, width = 390) {
  const layout = { x: 0, y: 0, width, height: 600 };
  const frame = await screen.findByLabelText(label);
  fireEvent(frame, 'layout', { nativeEvent: { layout } });
}
