import { execa } from 'execa';

export default async function buildServer() {
  await execa('npm', ['run', 'build:server']);
}
