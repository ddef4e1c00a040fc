// npm runs this after every install, and when it packs the project for a tarball or an install from git. Only packing
// needs the builds, and only then does npm set this variable.
import { run } from './build-tools.js';

if (process.env.npm_package_resolved) {
  run(process.execPath, ['scripts/ready.js', 'server', 'web'], {
    env: { npm_package_resolved: '' },
    output: process.stderr,
  });
}
