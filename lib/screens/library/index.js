import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Cog from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useStore} from 'zustand';

import {Button, Page} from '../../controls';
import {floating} from '../../controls/theme';
import {untitledName} from '../../scene/scene-names';
import {useServices} from '../../services/context';
import {
  openSceneFile,
  saveSceneFile,
  sceneFileName,
} from '../../storage/scene-file';
import {useSession} from '../session';
import DeleteDialog from './DeleteDialog';
import EmptyState from './EmptyState';
import NewSceneSheet from './NewSceneSheet';
import RenameDialog from './RenameDialog';
import SceneGrid from './SceneGrid';
import useTask from './use-task';

export default function Library({onOpen, onSettings}) {
  const {library, thumbnails} = useSession();
  const {documents} = useServices();
  const projects = useStore(library.store, (state) => state.projects);
  const isEmpty = projects.length === 0;
  const isNarrow = useWindowDimensions().width < 600;
  const {runTask, taskDialog} = useTask();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  const openEditor = async (id) => onOpen(await library.editorOf(id));

  const createScene = async (fields) =>
    openEditor(await library.create(fields));

  async function renameScene(name) {
    await library.rename(dialog.project.id, name);
    closeDialog();
  }

  async function deleteScene() {
    await thumbnails.removeThumbnail(dialog.project.id);
    await library.remove(dialog.project.id);
    closeDialog();
  }

  const openScene = ({id}) =>
    runTask({errorTitle: 'The scene could not be opened'}, () =>
      openEditor(id),
    );

  const duplicateScene = ({id}) =>
    runTask(
      {
        progressTitle: 'Duplicating',
        errorTitle: 'The scene could not be duplicated',
      },
      (onProgress) => library.duplicate(id, onProgress),
    );

  const openFile = () =>
    runTask(
      {
        progressTitle: 'Opening scene file',
        errorTitle: 'The file could not be opened',
      },
      (onProgress) =>
        documents.open((file) => openSceneFile(library, file, onProgress)),
    );

  const saveFile = (project) =>
    runTask(
      {
        progressTitle: 'Saving scene file',
        errorTitle: 'The scene file could not be saved',
      },
      (onProgress) =>
        documents.save(sceneFileName(project), async (append) =>
          saveSceneFile(await library.editorOf(project.id), append, onProgress),
        ),
    );

  const getMenuItems = (project) => [
    {
      label: 'Rename',
      icon: Pencil,
      onPress: () => setDialog({type: 'rename', project}),
    },
    {label: 'Duplicate', icon: Copy, onPress: () => duplicateScene(project)},
    {
      label: 'Save Scene File',
      icon: Download,
      onPress: () => saveFile(project),
    },
    {
      label: 'Delete',
      icon: Trash,
      isDangerous: true,
      onPress: () => setDialog({type: 'delete', project}),
    },
  ];

  const newSceneButton = (
    <Button
      label="New Scene"
      text={isEmpty || !isNarrow ? 'New Scene' : null}
      icon={Plus}
      tone="primary"
      onPress={() => setDialog({type: 'new'})}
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
        <EmptyState>{newSceneButton}</EmptyState>
      ) : (
        <SceneGrid
          projects={projects}
          getMenuItems={getMenuItems}
          onOpen={openScene}
        />
      )}
      {dialog?.type === 'new' && (
        <NewSceneSheet
          name={untitledName(projects)}
          onCreate={createScene}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'rename' && (
        <RenameDialog
          name={dialog.project.name}
          onRename={renameScene}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'delete' && (
        <DeleteDialog
          name={dialog.project.name}
          onDelete={deleteScene}
          onClose={closeDialog}
        />
      )}
      {taskDialog}
    </Page>
  );
}
