import {createContext, use} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {useEditor, useEditorState} from '../session';

export const SheetContext = createContext(null);

export const useSheet = () => use(SheetContext);

export const useSheetState = (select) =>
  useStore(useSheet().store, useShallow(select));

// Selects from the {scene, cell} on display: the drag preview or the editor's.
export function useDisplayedState(select) {
  const committed = useEditorState(select);
  const preview = useStore(useSheet().store, (state) => state.preview);
  return preview ? select(preview) : committed;
}

// The sheet's gestures are disabled during a stroke: on Android, a palm that
// activated one would cancel the pen's touch.
export const useGesturesEnabled = () =>
  useStore(useEditor().draft, ({isDrawing}) => !isDrawing);

export const useScrollAxis = ({store}) =>
  useStore(
    store,
    useShallow((state) => state),
  );
