import {createKeybindingsHandler} from 'tinykeys';

// Space presses a control that was reached by Tab, and plays once one was only clicked.
let isTabbing = false;
const noteFocusMove = ({type, key}) => {
  if (type === 'pointerdown' || key === 'Tab') isTabbing = key === 'Tab';
};
window.addEventListener('pointerdown', noteFocusMove, true);
window.addEventListener('keydown', noteFocusMove, true);

const isForControl = ({target, key}) =>
  target.matches('input') ||
  document.querySelector('[aria-modal]') ||
  (key === ' ' && isTabbing && target !== document.body);

export default {
  hasKeyboard: true,

  bind(actions) {
    const claiming = (action) => (event) => {
      event.preventDefault();
      event.stopPropagation();
      action();
    };
    const handle = createKeybindingsHandler(
      Object.fromEntries(
        Object.entries(actions).map(([key, action]) => [key, claiming(action)]),
      ),
    );
    const onKeyDown = (event) => isForControl(event) || handle(event);
    window.addEventListener('keydown', onKeyDown, true);
    return () => window.removeEventListener('keydown', onKeyDown, true);
  },
};
