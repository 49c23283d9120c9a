import {execFile} from 'node:child_process';

/** Runs a Node script to its end, and returns {exitCode, stdout, stderr}. */
export const runScript = (args, environment) =>
  new Promise(resolve => {
    execFile(
      process.execPath,
      args,
      {env: {...process.env, ...environment}},
      (error, stdout, stderr) =>
        resolve({exitCode: error ? error.code : 0, stdout, stderr}),
    );
  });
