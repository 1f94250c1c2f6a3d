import {useRef, useState} from 'react';
import {Keyboard, ScrollView, useWindowDimensions, View} from 'react-native';

import {Button, Label, Page, usePagePadding} from '../../controls';
import {colors, floating} from '../../controls/theme';
import {isRunning} from '../../export/job';
import {returnAll} from '../../scene/pegging';
import {getOffPegDrawings} from '../../scene/registration';
import {useEditor, useEditorState, useKeys} from '../session';
import formatBytes from './format-bytes';
import JobStatus from './JobStatus';
import OffPegDialog from './OffPegDialog';
import OptionFields from './OptionFields';
import Preview from './Preview';
import useEstimate from './use-estimate';
import useExportForm from './use-export-form';
import useExportJob from './use-export-job';

const MIN_TWO_COLUMN_WIDTH = 640;

const styles = {
  oneColumn: {gap: 16},
  twoColumns: {flexDirection: 'row', alignItems: 'flex-start', gap: 32},
  previewColumn: {flex: 1},
  panelColumn: {width: '56%', maxWidth: 460},
  panel: {...floating, gap: 12, padding: 16},
  submit: {gap: 6},
  estimate: {textAlign: 'center'},
  status: {paddingTop: 12, borderTopWidth: 1, borderColor: colors.rule},
};

function Estimate({storage, error}) {
  if (error) {
    return (
      <Label as="error" role="alert" style={styles.estimate}>
        {error.message}
      </Label>
    );
  }
  return (
    <Label as="caption" style={styles.estimate}>
      {storage ? `About ${formatBytes(storage.fileBytes)}` : ' '}
    </Label>
  );
}

export default function Export({onBack}) {
  const editor = useEditor();
  const scene = useEditorState((state) => state.scene);
  const form = useExportForm(scene.project);
  const {options} = form;
  const {size, storage, error} = useEstimate(scene, options);
  const {job, progressStore, startJob, cancelJob} = useExportJob();
  const [isWarningOpen, setWarningOpen] = useState(false);
  const scrollRef = useRef(null);
  const startButtonRef = useRef(null);
  const {width, height} = useWindowDimensions();
  const hasTwoColumns = width > height && width >= MIN_TWO_COLUMN_WIDTH;

  const goBack = isRunning(job) ? cancelJob : onBack;
  useKeys({GoBack: goBack, Escape: goBack});

  function submitForm() {
    Keyboard.dismiss();
    if (!form.isValid) form.showErrors();
    else if (getOffPegDrawings(scene).length > 0) setWarningOpen(true);
    else startJob(options);
  }

  function exportAnyway() {
    setWarningOpen(false);
    startJob(options);
  }

  async function returnAllAndExport() {
    setWarningOpen(false);
    await editor.edit('return all', returnAll);
    startJob(options);
  }

  return (
    <Page title="Export" onBack={onBack}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          usePagePadding(),
          hasTwoColumns ? styles.twoColumns : styles.oneColumn,
        ]}>
        <View style={hasTwoColumns && styles.previewColumn}>
          <Preview
            scene={scene}
            fromFrame={options.fromFrame}
            toFrame={options.toFrame}
            transparent={options.transparent}
            maxHeight={height * (hasTwoColumns ? 0.65 : 0.38)}
          />
        </View>
        <View style={[styles.panel, hasTwoColumns && styles.panelColumn]}>
          <OptionFields form={form} size={size} />
          <View style={styles.submit}>
            <Button
              ref={startButtonRef}
              label="Start export"
              tone="primary"
              disabled={isRunning(job)}
              onPress={submitForm}
            />
            <Estimate storage={storage} error={error} />
          </View>
          {job && (
            <View key={job.id} style={styles.status}>
              {/* Nested, so that onLayout fires on a resize but not on a move. */}
              <View onLayout={() => scrollRef.current?.scrollToEnd()}>
                <JobStatus
                  job={job}
                  progressStore={progressStore}
                  anchorRef={startButtonRef}
                  onCancel={cancelJob}
                  onRetry={submitForm}
                />
              </View>
            </View>
          )}
        </View>
      </ScrollView>
      {isWarningOpen && (
        <OffPegDialog
          scene={scene}
          onExport={exportAnyway}
          onReturnAll={returnAllAndExport}
          onClose={() => setWarningOpen(false)}
        />
      )}
    </Page>
  );
}
