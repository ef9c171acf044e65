import { useMemo, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import type { Job } from '../../../utils/api/generated/types.gen';
import type { Viewport } from '../../../utils/drawing/frame';
import type { DraftOf } from '../../../utils/job/forms/elementDraft';
import { readSlabDraft } from '../../../utils/job/forms/slab/readSlabDraft';
import { Column } from '../../ui/Stack';
import { EntryPanel } from './EntryPanel';
import { SketchCanvas } from './SketchCanvas';
import { SketchFooter } from './SketchFooter';
import { SketchHeader } from './SketchHeader';
import { useSketchPad } from './useSketchPad';

interface SketchEditorProps {
  draft: DraftOf<'slab'>;
  job: Job;
  onClose: () => void;
}

export function SketchEditor({ draft, job, onClose }: SketchEditorProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const pad = useSketchPad(draft);
  const { element } = useMemo(() => readSlabDraft(draft), [draft]);
  const { entry } = pad.entryControls;

  return (
    <Column flex={1} style={{ paddingTop: top, backgroundColor: colors.canvas }}>
      <StatusBar barStyle="light-content" />
      <SketchHeader pad={pad} onClose={onClose} />
      <Column
        flex={1}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ widthPt: layout.width, heightPt: layout.height })
        }
      >
        {viewport && <SketchCanvas pad={pad} job={job} element={element} viewport={viewport} />}
      </Column>
      {entry ? (
        <EntryPanel entry={entry} controls={pad.entryControls} />
      ) : (
        <SketchFooter pad={pad} />
      )}
    </Column>
  );
}
