#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { PLANS, type Plan } from '@lvm/core';
import { Argument, program } from 'commander';
import { packagePath } from './platform/paths';
import { serve } from './service/serve';

const CONTACT =
  'the email address or phone number that the member signs in with';

const SETTINGS = `
Settings come from the environment:
  PORT, HOST           where to listen (3000 on 127.0.0.1)
  DATA_DIR             local mode's database and clips (.data)
  SAMPLE_MEMBERS=0     local mode without its sample members
  NODE_ENV=production  production mode, which names the settings it needs

All settings: ${packagePath('docs/deploying.md')}`;

const { version } = JSON.parse(
  readFileSync(packagePath('package.json'), 'utf8')
) as { version: string };

// The AWS SDK warns about its future releases; ours is pinned.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

program
  .name('live-video-meeting')
  .description('With no command, serves the API and the web app.')
  .version(version)
  .addHelpText('after', SETTINGS)
  .action(() => serve(process.env));

const moderator = program
  .command('moderator')
  .description('grant or revoke the moderator role');

for (const [verb, role] of [
  ['grant', 'moderator'],
  ['revoke', 'member'],
] as const) {
  moderator
    .command(verb)
    .description(`${verb} the moderator role`)
    .argument('<contact>', CONTACT)
    .action(async (contact: string) => {
      const { changeRole } = await import('./service/operator');
      await changeRole(contact, role);
    });
}

program
  .command('plus')
  .description('give a member Plus')
  .command('grant')
  .description('add one period of Plus, which does not renew')
  .argument('<contact>', CONTACT)
  .addArgument(new Argument('[plan]').choices(PLANS).default('monthly'))
  .action(async (contact: string, plan: Plan) => {
    const { givePlus } = await import('./service/operator');
    await givePlus(contact, plan);
  });

program
  .command('delete')
  .description(
    "delete a member's account, as Settings does; also a suspended one"
  )
  .argument('<contact>', CONTACT)
  .action(async (contact: string) => {
    const { deleteMember } = await import('./service/operator');
    await deleteMember(contact);
  });

await program.parseAsync().catch((error: Error) => {
  console.error(process.env.LOG_LEVEL === 'debug' ? error : error.message);
  process.exit(1);
});
process.exit(0);
