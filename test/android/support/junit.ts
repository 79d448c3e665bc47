import fs from 'node:fs';
import path from 'node:path';
import { runCommand } from './commands';
import { readText } from './files';
import { getClassName, isCoreFile } from './kotlinSource';

const DEBIAN_JUNIT_JARS = ['/usr/share/java/junit4.jar', '/usr/share/java/hamcrest.jar'];

function getJunitClasspath() {
  const jars = process.env.JUNIT_CLASSPATH?.split(path.delimiter) ?? DEBIAN_JUNIT_JARS;
  const missingJar = jars.find((jar) => !fs.existsSync(jar));
  if (missingJar) {
    throw new Error(
      `${missingJar} does not exist. Install Debian's junit4, or set JUNIT_CLASSPATH to the JUnit 4 and Hamcrest jars.`,
    );
  }
  return jars.join(path.delimiter);
}

/** Compiles a local module's core and test files, runs the tests and returns JUnit's report. */
export function runJunit({ name, directory, mainFiles, testFiles }, outputDirectory) {
  const junitClasspath = getJunitClasspath();
  const jarPath = path.join(outputDirectory, `${name}.jar`);
  const sourceFiles = [...mainFiles.filter(isCoreFile), ...testFiles];
  runCommand('kotlinc', [...sourceFiles, '-cp', junitClasspath, '-include-runtime', '-d', jarPath]);

  const resourceDirectory = path.join(directory, 'android/src/test/resources');
  const classpath = [jarPath, resourceDirectory, junitClasspath].join(path.delimiter);
  const classNames = testFiles.filter((file) => readText(file).includes('@Test')).map(getClassName);
  return runCommand('java', ['-cp', classpath, 'org.junit.runner.JUnitCore', ...classNames]);
}
