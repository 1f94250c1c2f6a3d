import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';

import {Button, Label} from '../../../controls';
import {colors, row, TARGET} from '../../../controls/theme';
import {formatDrawingLabel} from '../../../scene/queries';
import Miniature from '../../Miniature';
import {useEditor, useEditorState} from '../../session';
import PopoverHeading from './PopoverHeading';

const THUMBNAIL_SIZE = {width: 88, height: 50};
const PADDING = 4;
const COLUMN_COUNT = 3;
// Paging bounds the number of drawings loaded and painted at once.
const PAGE_SIZE = 12;

export const PICKER_WIDTH =
  COLUMN_COUNT * (THUMBNAIL_SIZE.width + 2 * PADDING) + 4 * PADDING;

const styles = {
  header: {...row, minHeight: TARGET, paddingLeft: 3 * PADDING},
  options: {...row, flexWrap: 'wrap', paddingHorizontal: 2 * PADDING},
  option: {
    flexDirection: 'column',
    gap: 2,
    width: THUMBNAIL_SIZE.width + 2 * PADDING,
    paddingHorizontal: PADDING,
    paddingVertical: PADDING,
  },
  thumbnail: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.well,
    boxShadow: `0 0 0 1px ${colors.rule}`,
    pointerEvents: 'none',
  },
};

function DrawingOption({drawing, onSelect}) {
  const {loadInk} = useEditor();
  const [label, strokes] = useEditorState(({scene}) => [
    formatDrawingLabel(scene, drawing),
    scene.strokes[drawing.id],
  ]);
  const paper = useEditorState(({scene}) => scene.project);
  const cels = useMemo(
    () => (strokes ? [{drawing, strokes, opacity: 1}] : []),
    [drawing, strokes],
  );

  useEffect(() => {
    loadInk([drawing.id]);
  }, [loadInk, drawing.id]);

  return (
    <Button
      label={label}
      onPress={() => onSelect(drawing.id)}
      style={styles.option}>
      <View style={styles.thumbnail}>
        <Miniature paper={paper} cels={cels} box={THUMBNAIL_SIZE} />
      </View>
      <Label as="smallNumber" numberOfLines={1}>
        {label}
      </Label>
    </Button>
  );
}

export default function DrawingPicker({drawings, onSelect}) {
  const [pageIndex, setPageIndex] = useState(0);
  const pageCount = Math.ceil(drawings.length / PAGE_SIZE);
  const startIndex = pageIndex * PAGE_SIZE;
  const turnPage = (offset) =>
    setPageIndex((pageIndex + offset + pageCount) % pageCount);

  return (
    <>
      <View style={styles.header}>
        <PopoverHeading>Reuse drawing</PopoverHeading>
        {pageCount > 1 && (
          <>
            <Button
              label="Earlier drawings"
              icon={ChevronLeft}
              onPress={() => turnPage(-1)}
            />
            <Label as="smallNumber">
              {pageIndex + 1}/{pageCount}
            </Label>
            <Button
              label="Later drawings"
              icon={ChevronRight}
              onPress={() => turnPage(1)}
            />
          </>
        )}
      </View>
      <View style={styles.options}>
        {drawings.slice(startIndex, startIndex + PAGE_SIZE).map((drawing) => (
          <DrawingOption
            key={drawing.id}
            drawing={drawing}
            onSelect={onSelect}
          />
        ))}
      </View>
    </>
  );
}
