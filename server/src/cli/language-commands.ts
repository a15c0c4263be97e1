import { Argument, type Command, InvalidArgumentError } from 'commander';

import { languageCodeSchema } from '@domain/fields';
import { isOptionalNumberKey, isVoiceKey } from '@domain/language-pack';

import type { AdminContext } from './admin-context';
import { createOutputOption, type OutputOptions, writeOutput } from './output';
import { listPromptRows } from '../languages/export-prompts';
import { deletePack, type LanguagePack, listLanguages, savePack } from '../languages/pack-store';
import { readPack } from '../languages/read-pack';
import { BUILT_IN_TEXTS, ENGLISH_TEXTS, SMS_KEY_PREFIX } from '../languages/source-texts';
import { formatCsv } from '../tables/format-csv';
import { InputError } from '../tables/input-error';

/** Without it, Excel reads the file in a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

function createCodeArgument(): Argument {
  return new Argument('<code>', 'ISO 639 language code, such as lg').argParser((text) => {
    const code = languageCodeSchema.safeParse(text.toLowerCase()).data;
    if (!code) throw new InvalidArgumentError('It must be 2 or 3 letters, such as lg.');
    return code;
  });
}

function describePack({ code, name, texts, recordings }: LanguagePack): string {
  const keys = Object.keys(ENGLISH_TEXTS).filter(
    (key) => !key.startsWith(SMS_KEY_PREFIX) && !isOptionalNumberKey(key),
  );
  const allTexts = { ...BUILT_IN_TEXTS.get(code), ...texts };
  const untranslatedCount = keys.filter((key) => !allTexts[key]).length;
  const unrecordedCount = keys.filter((key) => isVoiceKey(key) && !recordings.has(key)).length;
  const byteCount = [...recordings.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  return [
    `${name} (${code}): ${recordings.size} recordings, ${Math.ceil(byteCount / 1000)} kB.`,
    `Texts left in English: ${untranslatedCount} of ${keys.length}.`,
    `Voice prompts without a recording: ${unrecordedCount}.\n`,
  ].join('\n');
}

export function addLanguageCommands(program: Command, context: AdminContext): void {
  const { getDatabase, write } = context;
  const languageCommand = program
    .command('language')
    .description('add a language, or human recordings, for every team');

  languageCommand
    .command('export')
    .description('write the prompt list as CSV, with the translations that exist')
    .addArgument(createCodeArgument())
    .addOption(createOutputOption())
    .action(async (code: string, options: OutputOptions) => {
      const csv = formatCsv(await listPromptRows(getDatabase(), code));
      await writeOutput(context, options, (writeText) => writeText(BYTE_ORDER_MARK + csv));
    });

  languageCommand
    .command('import')
    .description("replace the language's pack; nothing is saved if anything is invalid")
    .addArgument(createCodeArgument())
    .argument('<file>', 'the translated prompt list, as CSV or XLSX')
    .argument('<directory>', 'directory of recordings, each named <key>.mp3')
    .option('--dry-run', 'check the pack without saving it', false)
    .action(
      async (
        code: string,
        tablePath: string,
        recordingsDirectory: string,
        { dryRun }: { dryRun: boolean },
      ) => {
        const pack = await readPack(code, { tablePath, recordingsDirectory });
        if (!dryRun) await savePack(getDatabase(), pack);
        await write(`${describePack(pack)}${dryRun ? 'Dry run: nothing was saved' : 'Saved'}.\n`);
      },
    );

  languageCommand
    .command('list')
    .description('list the imported packs')
    .action(async () => {
      const languages = await listLanguages(getDatabase());
      await write(
        formatCsv([['code', 'name'], ...languages.map(({ code, name }) => [code, name])]),
      );
    });

  languageCommand
    .command('remove')
    .description('remove a pack; a worker who is using the language keeps it')
    .addArgument(createCodeArgument())
    .action(async (code: string) => {
      if (!(await deletePack(getDatabase(), code))) {
        throw new InputError(`There is no pack with code ${code}`);
      }
      await write(`Removed the pack ${code}.\n`);
    });
}
