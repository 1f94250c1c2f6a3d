import {createContext, use} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {useEditorState} from '../session';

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

export const useScrollAxis = ({store}) =>
  useStore(
    store,
    useShallow((state) => state),
  );
