/**
 * Checks modules/depth-capture without a platform SDK: its Swift and Kotlin files parse, and
 * autolinking finds it. Neither check verifies types or API names.
 */
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const PLATFORMS = [
  { name: 'apple', language: 'swift', extension: 'swift', moduleClass: 'DepthCaptureModule' },
  {
    name: 'android',
    language: 'kotlin',
    extension: 'kt',
    moduleClass: 'app.trenchline.depthcapture.DepthCaptureModule',
  },
];

/** The parser recovers from a missing token by inserting an empty node. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isMissingToken = node.text() === '' && !node.isNamed();
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(findErrorNodes);
}

function checkSyntax({ language, extension }: (typeof PLATFORMS)[number]): string[] {
  const paths = globSync(`modules/depth-capture/**/*.${extension}`);
  if (paths.length === 0) return [`modules/depth-capture has no .${extension} file.`];
  return paths.flatMap((path) =>
    findErrorNodes(parse(language, readFileSync(path, 'utf8')).root()).map(
      (node) => `${path}:${node.range().start.line + 1}: syntax error`,
    ),
  );
}

function checkAutolinking({ name, moduleClass }: (typeof PLATFORMS)[number]): string[] {
  const resolution = execFileSync(
    'expo-modules-autolinking',
    ['resolve', '--platform', name, '--json'],
    { encoding: 'utf8' },
  );
  return resolution.includes(`"${moduleClass}"`)
    ? []
    : [`Autolinking for ${name} did not resolve ${moduleClass}.`];
}

registerDynamicLanguage({ swift, kotlin });
const problems = [...PLATFORMS.flatMap(checkSyntax), ...PLATFORMS.flatMap(checkAutolinking)];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The Swift and Kotlin sources parse, and autolinking resolves both modules.');
}
