import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FRONTEND_DIRECTORY, runExpo } from '../../scripts/expoCli.js';

const GENERATED_DIRECTORIES = ['.expo', 'android', 'dist', 'ios'];

/**
 * Runs `expo prebuild` for `platform` ('ios', 'android' or 'all') in a temporary copy of frontend/.
 * `readProjectFile` takes a path relative to `projectDirectory`. The caller must call `removeProject`.
 */
export async function prebuildProject(platform) {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'noonring-prebuild-'));
  const projectDirectory = path.join(rootDirectory, 'frontend');
  const removeProject = () => rm(rootDirectory, { recursive: true, force: true });
  try {
    await cp(FRONTEND_DIRECTORY, projectDirectory, {
      recursive: true,
      filter: (sourcePath) => !GENERATED_DIRECTORIES.includes(path.relative(FRONTEND_DIRECTORY, sourcePath)),
    });
    await symlink(
      path.join(FRONTEND_DIRECTORY, '../node_modules'),
      path.join(rootDirectory, 'node_modules'),
      'junction',
    );
    await runExpo(['prebuild', '--no-install', '--platform', platform], {
      projectDirectory,
      environment: { APPLE_TEAM_ID: 'TESTTEAM01', CI: '1' },
    });
  } catch (error) {
    await removeProject();
    throw error;
  }
  return {
    projectDirectory,
    readProjectFile: (filePath) => readFile(path.join(projectDirectory, filePath), 'utf8'),
    removeProject,
  };
}
