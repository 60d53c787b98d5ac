import { i18n } from './i18n';

test.each(['{{medicine}}', '$t(common:back)', '$& $1 $$', '<b>Ann & "Jo"</b>', 'a:b.c'])(
  'a name of %j stays text',
  name => {
    const text = i18n.t('notifications:toast.taken', { member: name, medicine: `x${name}` });

    expect(text).toBe(`${name} took x${name}`);
  },
);
