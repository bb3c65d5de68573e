import { defineConfig } from 'rolldown';

export default defineConfig({
  input: 'src/index.ts',
  platform: 'node',
  // Every package stays in node_modules except the shared one, which is TypeScript source.
  external: /^(?![./]|@pertinho\/shared)/,
  // dist/ mirrors src/, so that paths relative to import.meta.url hold in both.
  output: {
    dir: 'dist',
    cleanDir: true,
    preserveModules: true,
    preserveModulesRoot: 'src',
    sourcemap: true,
  },
});
