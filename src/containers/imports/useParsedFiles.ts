import {useEffect, useEffectEvent, useState} from 'react';
import {parseImportContract, type Upload} from '../../../domain/imports/contracts';
import type {ParsedFile} from '../../../domain/imports/parsedFile';
import type {StatementAnswers} from '../../../domain/imports/statement';
import {useRepository} from '../../contexts/SessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';

type AnswersByFileName = Record<string, StatementAnswers>;

/** Parses `uploads` on mount and after each answer. `files` is null meanwhile and after an error. */
export function useParsedFiles(uploads: Upload[]) {
  const repository = useRepository();
  const [files, setFiles] = useState<ParsedFile[] | null>(null);
  const [answers, setAnswers] = useState<AnswersByFileName>({});

  const {run: parseUploads, error} = useAsyncAction(
    async (answersByFileName: AnswersByFileName) => {
      setFiles(null);
      setAnswers(answersByFileName);
      const result = await repository.callFunction(parseImportContract, {
        files: uploads,
        answersByFileName,
      });
      // Duplicates are found among the local records, which must include other devices' changes.
      await repository.pullChanges();
      setFiles(result.files);
    },
  );

  const startParsing = useEffectEvent(() => parseUploads({}));
  useEffect(() => {
    void startParsing();
  }, []);

  return {
    files,
    error,
    retryParsing: () => parseUploads(answers),
    answerQuestion: (fileName: string, newAnswers: StatementAnswers) =>
      parseUploads({...answers, [fileName]: {...answers[fileName], ...newAnswers}}),
    skipFile: (fileName: string) =>
      setFiles(files && files.filter(file => file.fileName !== fileName)),
  };
}
