import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LayersPlus from 'lucide-react-native/icons/layers-plus';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {View} from 'react-native';

import {
  Field,
  Label,
  MenuItems,
  Popover,
  RangeField,
  useForm,
} from '../../../controls';
import {
  addCleanUpLevel,
  deleteLevel,
  getLevelDrawings,
  moveLevel,
  renumberDrawings,
  updateLevel,
} from '../../../scene/level-edits';
import {levelsInOrder} from '../../../scene/queries';
import {useEditor, useEditorState} from '../../session';
import {countOf} from '../../words';
import createLevelNameSchema from './level-name-schema';
import menuStyles from './menu-styles';
import Prompt from './Prompt';

const OPACITY_RANGE = {min: 0, max: 1};

const styles = {title: {...menuStyles.section, paddingTop: 8}};

export default function LevelMenu({anchor, levelId, onClose}) {
  const editor = useEditor();
  const [scene, cell] = useEditorState((state) => [state.scene, state.cell]);
  // 'menu', 'rename', 'discard' or 'delete'.
  const [page, setPage] = useState('menu');
  const level = scene.levels[levelId];
  const [opacity, setOpacity] = useState(level.opacity);
  const levels = levelsInOrder(scene);
  const levelCell = {...cell, levelId};

  // The edit keeps the selected cell; undoing it selects the edited level.
  function editLevel(kind, makePatch, ...args) {
    editor.edit(
      kind,
      (current) => {
        const patch = makePatch(current, levelId, ...args);
        return patch && {...patch, goTo: cell};
      },
      levelCell,
    );
  }

  function previewOpacity(value) {
    setOpacity(value);
    editor.showDraft({patch: updateLevel(scene, levelId, {opacity: value})});
  }

  function commitOpacity(value) {
    editor.showDraft();
    if (value !== level.opacity) {
      editLevel('level opacity', updateLevel, {opacity: value});
    }
  }

  // A typed opacity gets no blur event when its field unmounts.
  function closeMenu() {
    commitOpacity(opacity);
    onClose();
  }

  function commitEdit(...args) {
    closeMenu();
    editLevel(...args);
  }

  const nameForm = useForm(
    {name: createLevelNameSchema(levels, levelId)},
    level,
    (fields) => commitEdit('rename level', updateLevel, fields),
  );

  function requestClose() {
    if (page === 'rename' && nameForm.isDirty) setPage('discard');
    else closeMenu();
  }

  const items = [
    {label: 'Rename', icon: TextCursorInput, onPress: () => setPage('rename')},
    {
      label: level.visible ? 'Hide' : 'Show',
      icon: level.visible ? EyeOff : Eye,
      onPress: () =>
        commitEdit('show or hide', updateLevel, {visible: !level.visible}),
    },
    {
      label: level.locked ? 'Unlock' : 'Lock',
      icon: level.locked ? LockOpen : Lock,
      onPress: () => commitEdit('lock', updateLevel, {locked: !level.locked}),
    },
    {
      label: 'Move back',
      icon: ArrowLeft,
      disabled: level === levels[0],
      onPress: () => commitEdit('move level', moveLevel, -1),
    },
    {
      label: 'Move forward',
      icon: ArrowRight,
      disabled: level === levels.at(-1),
      onPress: () => commitEdit('move level', moveLevel, 1),
    },
    {
      label: 'Renumber',
      icon: ListOrdered,
      disabled: level.locked || !renumberDrawings(scene, levelId),
      onPress: () => commitEdit('renumber', renumberDrawings),
    },
    {
      label: 'Clean-up level',
      icon: LayersPlus,
      disabled: scene.columns[levelId].length === 0,
      onPress() {
        closeMenu();
        editor.edit('clean-up level', addCleanUpLevel, levelCell);
      },
    },
    {
      label: 'Delete level',
      icon: Trash,
      isDangerous: true,
      disabled: level.locked || levels.length === 1,
      onPress: () => setPage('delete'),
    },
  ];

  return (
    <Popover
      label={`Level ${level.name}`}
      anchor={anchor}
      width={280}
      onClose={requestClose}
      style={menuStyles.popover}>
      {page === 'menu' && (
        <>
          <Label as="caption" style={styles.title}>
            Level {level.name}
          </Label>
          <MenuItems label={`Level ${level.name}`} items={items} />
          <View style={menuStyles.separator} />
          <View style={menuStyles.section}>
            <RangeField
              label="Opacity"
              unit="percent"
              range={OPACITY_RANGE}
              value={opacity}
              onChange={previewOpacity}
              onSettle={commitOpacity}
            />
          </View>
        </>
      )}
      {page === 'rename' && (
        <Prompt
          title="Rename level"
          action={{label: 'Rename', onPress: nameForm.submitForm}}
          hasFocusedField
          onCancel={closeMenu}>
          <Field label="Name" autoFocus {...nameForm.getFieldProps('name')} />
        </Prompt>
      )}
      {page === 'discard' && (
        <Prompt
          title="Discard what you typed?"
          action={{label: 'Discard', tone: 'danger', onPress: closeMenu}}
          cancelLabel="Keep editing"
          onCancel={() => setPage('rename')}
        />
      )}
      {page === 'delete' && (
        <Prompt
          title={`Delete level ${level.name}?`}
          action={{
            label: 'Delete',
            tone: 'danger',
            onPress: () => commitEdit('delete level', deleteLevel),
          }}
          onCancel={closeMenu}>
          <Label>
            It has {countOf(getLevelDrawings(scene, levelId).length, 'drawing')}
            . Undo brings it back.
          </Label>
        </Prompt>
      )}
    </Popover>
  );
}
