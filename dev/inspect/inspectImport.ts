import fs from 'node:fs/promises';
import path from 'node:path';
import type {FileContent} from '../../domain/imports/parsedFile';
import {sumCents} from '../../domain/money/cents';
import {parseFiles} from '../../functions/src/imports/files/parseFiles';

function describeContent(content: FileContent) {
  switch (content.kind) {
    case 'statement':
      return {
        currency: [...new Set(content.rows.map(row => row.currency))].join(),
        rowCount: content.rows.length,
        sumCents: sumCents(content.rows, row => row.amountCents),
        rows: content.rows,
        skippedRows: content.skippedRows,
      };
    case 'invoices':
      return {documents: content.documents};
    case 'question':
      return {error: `${content.question.topic} is ambiguous`, question: content.question};
    case 'failure':
      return {error: content.error.code, params: content.error.params};
  }
}

export async function inspectImport(filePath: string) {
  const name = path.basename(filePath);
  const files = await parseFiles([{name, bytes: await fs.readFile(filePath)}]);
  const plainFile = files.find(({fileName}) => fileName === name);
  return plainFile
    ? describeContent(plainFile.content)
    : {files: files.map(({fileName, content}) => ({fileName, ...describeContent(content)}))};
}
