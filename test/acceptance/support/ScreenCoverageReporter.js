import {readdirSync} from 'node:fs';
import {basename} from 'node:path';

/** Fails a run of every spec file in which `phone.inspect` never saw one of the registered screens. */
export default class ScreenCoverageReporter {
  inspected = new Set();
  registered = new Set();

  printsToStdio() {
    return false;
  }

  onBegin({rootDir}, suite) {
    const selectedFiles = suite
      .allTests()
      .map(test => basename(test.location.file));
    this.isFullRun = readdirSync(rootDir)
      .filter(file => file.endsWith('.spec.js'))
      .every(file => selectedFiles.includes(file));
  }

  onTestEnd(test, {annotations}) {
    for (const {type, description} of annotations) {
      if (type === 'inspection') {
        const {focused, registered} = JSON.parse(description);
        this.inspected.add(focused);
        registered.forEach(name => this.registered.add(name));
      }
    }
  }

  onEnd({status}) {
    const missing = [...this.registered].filter(
      name => !this.inspected.has(name),
    );
    if (this.isFullRun && status === 'passed' && missing.length > 0) {
      console.error(`No test calls phone.inspect on: ${missing.join(', ')}`);
      return {status: 'failed'};
    }
  }
}
