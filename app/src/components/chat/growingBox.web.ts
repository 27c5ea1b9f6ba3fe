import type { TextInputProps } from 'react-native';

/** What Safari reports for the Enter that ends an input method's word. */
const COMPOSING = 229;

/** `field-sizing` in public/index.html does the growing. */
export const growingBox = (send: () => void): TextInputProps => ({
  multiline: true,
  numberOfLines: 1,
  onKeyPress(event) {
    const { key, keyCode, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSING) return;
    event.preventDefault();
    send();
  },
});
