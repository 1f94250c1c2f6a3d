const NO_SENSOR_PRESSURE = 0.5;
const TIP_BUTTON = 0;
const ERASER_BUTTON = 5;

function deviceOf({pointerType, button}) {
  if (pointerType === 'pen') return button === ERASER_BUTTON ? 'eraser' : 'pen';
  return pointerType === 'touch' ? 'finger' : 'mouse';
}

const sampleOf = (event, {left, top}) => [
  event.clientX - left,
  event.clientY - top,
  event.pointerType === 'pen' ? event.pressure : NO_SENSOR_PRESSURE,
  event.timeStamp,
];

// Reports an element's pointers as the PenView service does, with every coalesced sample.
export default function listenToPointers(element, onPen, signal) {
  const contacts = new Map();
  const on = (type, listener) =>
    element.addEventListener(type, listener, {signal, passive: false});

  function report(phase, {pointerId}, events) {
    const contact = contacts.get(pointerId);
    const samples = events.flatMap((event) => sampleOf(event, contact.origin));
    contact.last = events.at(-1);
    onPen({phase, pointerId, device: contact.device, samples});
  }

  function lift(phase, event) {
    const last = contacts.get(event.pointerId)?.last;
    if (!last) return;
    const hasMoved =
      event.clientX !== last.clientX || event.clientY !== last.clientY;
    report(phase, event, phase === 'up' && hasMoved ? [event] : []);
    contacts.delete(event.pointerId);
  }

  on('pointerdown', (event) => {
    if (event.button !== TIP_BUTTON && event.button !== ERASER_BUTTON) return;
    element.setPointerCapture(event.pointerId);
    contacts.set(event.pointerId, {
      device: deviceOf(event),
      origin: element.getBoundingClientRect(),
    });
    report('down', event, [event]);
  });

  on('pointermove', (event) => {
    if (contacts.has(event.pointerId)) {
      const coalesced = event.getCoalescedEvents();
      report('move', event, coalesced.length > 0 ? coalesced : [event]);
    } else {
      onPen({
        phase: 'hover',
        samples: sampleOf(event, element.getBoundingClientRect()),
      });
    }
  });

  on('pointerleave', () => onPen({phase: 'hover', samples: []}));
  on('pointerup', (event) => lift('up', event));
  on('pointercancel', (event) => lift('cancel', event));
  on('lostpointercapture', (event) => lift('cancel', event));
  // Safari would take quick Pencil strokes for handwriting, and drop them.
  on('touchmove', (event) => event.cancelable && event.preventDefault());
}
