import {clamp} from '../ink/measure';

export function frameAfter({scene, loop}, frame, count) {
  const {from, to} = loop ?? {from: 1, to: scene.project.frameCount};
  return from + ((clamp(frame, from, to) - from + count) % (to - from + 1));
}

// Playback and flipping both show a passing frame, and leave the working one where it is.
export function createPlayback(store) {
  let request = null;

  function flipTo(passingFrame) {
    cancelAnimationFrame(request);
    store.setState({isPlaying: false, passingFrame});
  }

  // The frame follows from the clock, so slow painting skips frames and never slows the film.
  function play() {
    const {frame} = store.getState().cell;
    let startTime = null;
    const tick = (time) => {
      startTime ??= time;
      const state = store.getState();
      const count = Math.floor(
        ((time - startTime) * state.scene.project.fps) / 1000,
      );
      const passingFrame = frameAfter(state, frame, count);
      request = requestAnimationFrame(tick);
      if (passingFrame !== state.passingFrame) store.setState({passingFrame});
    };
    cancelAnimationFrame(request);
    request = requestAnimationFrame(tick);
    store.setState({isPlaying: true});
  }

  return {play, flipTo, stop: () => flipTo(null)};
}
