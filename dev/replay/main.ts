import { readFileSync } from 'node:fs';

import { parseRecording } from './recording';
import { replayRecording } from './replayRecording';

function replayLine(line: string): string[] {
  try {
    const recording = parseRecording(line);
    return replayRecording(recording).map(problem => `${recording.id}: ${problem}`);
  } catch (error) {
    return [`invalid recording: ${(error as Error).message}`];
  }
}

function replayFiles(filePaths: string[]): boolean {
  let matchCount = 0;
  let agreedCount = 0;
  for (const path of filePaths) {
    const lines = new TextDecoder().decode(readFileSync(path)).split('\n');
    for (const [index, line] of lines.entries()) {
      if (line.trim() === '') {
        continue;
      }
      const problems = replayLine(line);
      problems.forEach(problem => console.log(`${path}:${index + 1}: ${problem}`));
      matchCount += 1;
      agreedCount += problems.length === 0 ? 1 : 0;
    }
  }
  console.log(`${agreedCount} of ${matchCount} agree`);
  return matchCount > 0 && agreedCount === matchCount;
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run replay -- FILE…');
  process.exit(2);
}
try {
  process.exitCode = replayFiles(paths) ? 0 : 1;
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 2;
}
