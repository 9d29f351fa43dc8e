import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';

import { FormScrollView } from './FormScrollView';

const VIEWPORT_HEIGHT = 300;

function createMeasuredView(top: number, height: number) {
  return {
    measureInWindow: (callback: (...bounds: number[]) => void) => callback(0, top, 360, height),
  };
}

/** Focuses an input with the given bounds, then shrinks the form as the keyboard does. */
async function openKeyboard(inputTop: number, inputHeight: number) {
  jest
    .mocked(ScrollView.prototype.getNativeScrollRef)
    .mockReturnValue(createMeasuredView(0, VIEWPORT_HEIGHT));
  await render(
    <FormScrollView testID="form">
      <TextInput aria-label="Note" />
    </FormScrollView>,
  );
  const input = screen.getByLabelText('Note');
  await fireEvent(input, 'focus', { target: createMeasuredView(inputTop, inputHeight) });
  await fireEvent(screen.getByTestId('form'), 'layout');
}

test('scrolls an input that the keyboard covers into view', async () => {
  await openKeyboard(400, 50);
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 182 });
});

test('keeps the top of an input that is taller than the viewport visible', async () => {
  await openKeyboard(100, 400);
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 100 });
});

test('does not scroll for an input that stays visible', async () => {
  await openKeyboard(100, 50);
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
