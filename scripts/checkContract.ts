import { attempt } from 'es-toolkit';
import { calledRoutes } from '@/sync/sections';
import { esiRoutes } from '~/dev/standIn/esi/routes';
import { generateWorld } from '~/dev/standIn/world/generate';
import { checkCalledRoute, checkServedRoute } from './contract/declarations';
import { readDocument, type ApiDocument } from './contract/document';
import { checkReplies } from './contract/replies';

const UNDOCUMENTED = ['the document has no such route'];

function report(subject: string, problems: string[]): void {
  for (const problem of problems) {
    console.error(`${subject}: ${problem}`);
    process.exitCode = 1;
  }
}

async function check(document: ApiDocument): Promise<void> {
  const world = generateWorld({ seed: 1, now: Date.now() });

  for (const route of esiRoutes) {
    const operation = document.operationOf(route);
    const subject = `Stand-in ${route.path}`;
    report(subject, operation ? checkServedRoute(route, operation) : UNDOCUMENTED);
    if (operation) report(subject, await checkReplies(route, world, document));
  }
  for (const route of calledRoutes) {
    const operation = document.operationOf(route);
    report(`App ${route.path}`, operation ? checkCalledRoute(route, operation) : UNDOCUMENTED);
  }

  if (!process.exitCode) {
    console.log(
      `The stand-in's ${esiRoutes.length} routes and the app's ${calledRoutes.length} match the document.`
    );
  }
}

const [file] = process.argv.slice(2);
if (file) {
  const [error, document] = attempt<ApiDocument, Error>(() => readDocument(file));
  if (document) void check(document);
  else report(file, [error.message]);
} else {
  report('Usage', ['npm run check:contract -- OPENAPI_FILE']);
}
