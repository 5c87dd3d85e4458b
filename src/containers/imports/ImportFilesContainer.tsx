import {isLimitError} from '../../../domain/imports/limits';
import type {QuestionProps} from '../../components/imports/QuestionFrame';
import type {RootScreenProps} from '../../navigation/types';
import {ColumnMappingScreen} from '../../screens/imports/ColumnMappingScreen';
import {ImportErrorScreen} from '../../screens/imports/ImportErrorScreen';
import {ImportProgressScreen} from '../../screens/imports/ImportProgressScreen';
import {NotationQuestionScreen} from '../../screens/imports/NotationQuestionScreen';
import {ImportReviewContainer} from './ImportReviewContainer';
import {useParsedFiles} from './useParsedFiles';

/** Reads the picked files, asks each open question, and then starts the review. */
export function ImportFilesContainer({route, navigation}: RootScreenProps<'ImportFiles'>) {
  const {files, error, retryParsing, answerQuestion, skipFile} = useParsedFiles(
    route.params.uploads,
  );
  const {goBack} = navigation;
  if (error) {
    // The same files would exceed the limit again, so that retry starts from choosing others.
    return (
      <ImportErrorScreen
        error={error}
        onRetry={isLimitError(error) ? goBack : retryParsing}
        onClose={goBack}
      />
    );
  }
  if (!files) {
    return <ImportProgressScreen phase="reading" onClose={goBack} />;
  }
  const openFile = files.find(({content}) => content.kind === 'question');
  if (openFile?.content.kind !== 'question') {
    return (
      <ImportReviewContainer uploads={route.params.uploads} files={files} navigation={navigation} />
    );
  }

  const {fileName} = openFile;
  const {question} = openFile.content;
  const props: QuestionProps = {
    fileName,
    onAnswer: answers => answerQuestion(fileName, answers),
    onSkipFile: files.length > 1 ? () => skipFile(fileName) : undefined,
    onClose: goBack,
  };
  return question.topic === 'columnMapping' ? (
    <ColumnMappingScreen key={fileName} {...props} question={question} />
  ) : (
    <NotationQuestionScreen key={fileName} {...props} question={question} />
  );
}
