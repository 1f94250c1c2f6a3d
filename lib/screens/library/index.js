import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Cog from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';

import {Button, Dialog, Label, Page} from '../../controls';
import {floating} from '../../controls/theme';
import {untitledName} from '../../scene/scene-names';
import {useServices} from '../../services/context';
import {
  openSceneFile,
  saveSceneFile,
  sceneFileName,
} from '../../storage/scene-file';
import RenameDialog from '../RenameDialog';
import {useSession} from '../session';
import NewSceneSheet from './NewSceneSheet';
import SceneGrid from './SceneGrid';
import useTask from './use-task';

const styles = {
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingBottom: 76,
  },
};

export default function Library({onOpen, onSettings}) {
  const {library, thumbnails} = useSession();
  const {documents} = useServices();
  const projects = useStore(library.store, (state) => state.projects);
  const isEmpty = projects.length === 0;
  const isNarrow = useWindowDimensions().width < 600;
  const task = useTask();
  const [{question, project}, ask] = useState({});
  const close = () => ask({});

  function answer(failed, work) {
    close();
    task.run({failed}, work);
  }

  const open = async (id) => onOpen(await library.editorOf(id));

  const create = (fields) =>
    answer('The scene could not be created', async () =>
      open(await library.create(fields)),
    );

  const rename = (name) =>
    answer('The scene could not be renamed', () =>
      library.rename(project.id, name),
    );

  const remove = () =>
    answer('The scene could not be deleted', async () => {
      await thumbnails.remove(project.id);
      await library.remove(project.id);
    });

  const duplicate = ({id}) =>
    task.run(
      {doing: 'Duplicating', failed: 'The scene could not be duplicated'},
      (onProgress) => library.duplicate(id, onProgress),
    );

  const openFile = () =>
    task.run(
      {doing: 'Opening scene file', failed: 'The file could not be opened'},
      (onProgress) =>
        documents.open((file) => openSceneFile(library, file, onProgress)),
    );

  const saveFile = (chosen) =>
    task.run(
      {doing: 'Saving scene file', failed: 'The scene file could not be saved'},
      (onProgress) =>
        documents.save(sceneFileName(chosen), async (append) =>
          saveSceneFile(await library.editorOf(chosen.id), append, onProgress),
        ),
    );

  const menuItemsFor = (chosen) => [
    {
      label: 'Rename',
      icon: Pencil,
      onPress: () => ask({question: 'rename', project: chosen}),
    },
    {label: 'Duplicate', icon: Copy, onPress: () => duplicate(chosen)},
    {label: 'Save Scene File', icon: Download, onPress: () => saveFile(chosen)},
    {
      label: 'Delete',
      icon: Trash,
      isDangerous: true,
      onPress: () => ask({question: 'delete', project: chosen}),
    },
  ];

  const newSceneButton = (
    <Button
      label="New Scene"
      text={isEmpty || !isNarrow ? 'New Scene' : null}
      icon={Plus}
      tone="primary"
      onPress={() => ask({question: 'new'})}
      style={floating}
    />
  );

  const actions = (
    <>
      <Button
        label="Open Scene File"
        icon={FolderOpen}
        onPress={openFile}
        style={floating}
      />
      <Button
        label="Settings"
        icon={Cog}
        onPress={onSettings}
        style={floating}
      />
      {!isEmpty && newSceneButton}
    </>
  );

  return (
    <Page title="Threepeg" actions={actions}>
      {isEmpty ? (
        <View style={styles.empty}>
          <Label as="heading">No scenes yet</Label>
          {newSceneButton}
        </View>
      ) : (
        <SceneGrid
          projects={projects}
          menuItemsFor={menuItemsFor}
          onOpen={({id}) =>
            task.run({failed: 'The scene could not be opened'}, () => open(id))
          }
        />
      )}
      {question === 'new' && (
        <NewSceneSheet
          name={untitledName(projects)}
          onCreate={create}
          onClose={close}
        />
      )}
      {question === 'rename' && (
        <RenameDialog
          title="Rename scene"
          name={project.name}
          onRename={rename}
          onClose={close}
        />
      )}
      {question === 'delete' && (
        <Dialog
          title={`Delete “${project.name}”?`}
          message="The scene and all its drawings will be gone from this device. This cannot be undone."
          actions={[{label: 'Delete', tone: 'danger', onPress: remove}]}
          onClose={close}
        />
      )}
      {task.dialog}
    </Page>
  );
}
