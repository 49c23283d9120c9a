// Bundles the release entry for both platforms and compiles it with Hermes. It needs no SDK.
import {execFile} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname, join, relative} from 'node:path';
import {promisify} from 'node:util';

const MOST_BYTECODE_MB = 5.5;
const OUT = '.cache/bundles';
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const run = (file, args) =>
  promisify(execFile)(file, args, {maxBuffer: Infinity});
const folderOf = name =>
  dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));

async function checkBundle(platform) {
  const bundle = join(OUT, `${platform}.js`);
  await run(process.execPath, [
    join(folderOf('react-native'), 'cli.js'),
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundle,
    '--sourcemap-output',
    `${bundle}.map`,
  ]);

  const sources = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources.map(
    source => relative('.', source),
  );
  if (!sources.includes('App.js')) {
    throw new Error(
      `The ${platform} source map does not name App.js, so its files can't be checked`,
    );
  }
  const strays = sources.filter(source =>
    /^(dev|test|server)[\\/]/.test(source),
  );
  if (strays.length > 0) {
    throw new Error(`The ${platform} release holds ${strays.join(', ')}`);
  }

  await run(
    join(folderOf('hermes-compiler'), 'hermesc', HERMESC[process.platform]),
    ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle],
  );
  const megabytes = statSync(`${bundle}.hbc`).size / 1e6;
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB of Hermes bytecode`,
  );
  if (megabytes > MOST_BYTECODE_MB) {
    throw new Error(`The ${platform} bytecode is over ${MOST_BYTECODE_MB} MB`);
  }
}

mkdirSync(OUT, {recursive: true});
for (const platform of ['android', 'ios']) {
  await checkBundle(platform);
}
