/** Runs codegen, and compares the signature that it generates with each native implementation. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build/codegen';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
// This script ignores `javaPackageName`. The Gradle build applies it.
const JAVA_SPEC_PATH = `${OUTPUT_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativePinnedHttpSpec.java`;
const OBJC_SPEC_PATH = `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen/KalitSpecs/KalitSpecs.h`;

const OBJC_SIGNATURE_PATTERN = /- \(void\)request:[^;{]+/;
const PARAMETER_LIST_PATTERN = /(?<= request\()[^)]+/;

function readSignature(path: string, pattern: RegExp): string {
  const signature = pattern.exec(readFileSync(path, 'utf8'))?.[0];
  assert(signature !== undefined, `No request method in path=${path}`);
  return signature.replace(/\s+/g, ' ').trim().replace(/,$/, '');
}

function convertParametersToKotlin(javaParameters: string): string {
  return javaParameters
    .replace(/@Nullable (\w+)/g, '$1?')
    .replace(/([\w?]+) (\w+)/g, '$2: $1')
    .replaceAll('double', 'Double');
}

execFileSync(process.execPath, [CODEGEN_SCRIPT, '-p', '.', '-t', 'all', '-o', OUTPUT_DIRECTORY]);

assert.equal(
  readSignature('ios/Kalit/RCTNativePinnedHttp.mm', OBJC_SIGNATURE_PATTERN),
  readSignature(OBJC_SPEC_PATH, OBJC_SIGNATURE_PATTERN),
);
assert.equal(
  readSignature('android/app/src/main/java/app/kalit/PinnedHttpModule.kt', PARAMETER_LIST_PATTERN),
  convertParametersToKotlin(readSignature(JAVA_SPEC_PATH, PARAMETER_LIST_PATTERN)),
);
console.log('Both native modules match the generated specification.');
