import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectDescription, selectReadStatus } from '../../../state/describe/describeSelectors';
import { descriptionTextChanged, recordingChanged } from '../../../state/describe/describeSlice';
import type { ReadStatus } from '../../../state/describe/readStatusSlice';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { MAX_DESCRIPTION_LENGTH } from '../../../utils/api/readLimits';
import { useServices } from '../../shared/ServicesContext';
import { Banner } from '../../ui/Banner';
import { ScreenContent, ScreenFooter } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { DescribeNotice, type NoticeFailure } from './DescribeNotice';
import { ExamplePhrases } from './ExamplePhrases';
import { InputActions } from './InputActions';
import { RecorderPanel } from './RecorderPanel';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useRecorder } from './useRecorder';

function getNoticeFailure(status: ReadStatus): NoticeFailure | null {
  return status === 'idle' || status === 'reading' || status === 'limitReached' ? null : status;
}

export function InputView({ jobId, onRead }: { jobId: string; onRead: () => void }): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const recorder = useRecorder(jobId);
  // The panel would push the text field under the keyboard.
  const isPanelHidden = useIsKeyboardVisible();
  const description = useAppSelector((state) => selectDescription(state, jobId));
  const failure = useAppSelector((state) => getNoticeFailure(selectReadStatus(state, jobId)));
  const { text, recording } = description;
  const isRecording = recorder.status === 'recording';
  const isTextInput = !recording && !isRecording;
  const textLength = text.trim().length;
  const isTooLong = isTextInput && textLength > MAX_DESCRIPTION_LENGTH;
  const lengthError = t('describe.text.tooLong', {
    length: textLength.toLocaleString(i18n.language),
    maxLength: MAX_DESCRIPTION_LENGTH.toLocaleString(i18n.language),
  });

  return (
    <>
      <ScreenContent>
        <DescribeNotice failure={isRecording ? null : failure} recorderStatus={recorder.status} />
        {!isPanelHidden && <RecorderPanel recorder={recorder} recording={recording} />}
        {isTextInput && (
          <TextField
            multiline
            label={t('describe.text.label')}
            placeholder={t('describe.text.placeholder')}
            value={text}
            error={isTooLong ? lengthError : undefined}
            onChangeText={(value) => dispatch(descriptionTextChanged({ jobId, text: value }))}
          />
        )}
        {recording && textLength > 0 && <Banner message={t('describe.text.kept')} />}
        <ExamplePhrases />
      </ScreenContent>
      <ScreenFooter>
        <Text variant="caption" color="textMuted" align="center">
          {t('describe.disclosure')}
        </Text>
        <InputActions
          description={description}
          recorder={recorder}
          isRetry={failure !== null}
          onRead={isTooLong ? () => haptics.playCue('error') : onRead}
          onDeleteRecording={() => dispatch(recordingChanged({ jobId, recording: null }))}
        />
      </ScreenFooter>
    </>
  );
}
