import { runExpo } from '@muster/test/expo';
import { describe, expect, test } from 'vitest';

const { stdout } = await runExpo('apps/mobile', ['config', '--type', 'introspect', '--json']);
const { ios, android } = JSON.parse(stdout)._internal.modResults;

describe('iOS', () => {
  test('has the HealthKit entitlement, without background delivery', () => {
    const names = Object.keys(ios.entitlements).filter((name) => name.includes('healthkit'));

    expect(names).toEqual(['com.apple.developer.healthkit']);
  });

  test('says why it reads from Health', () => {
    expect(ios.infoPlist.NSHealthShareUsageDescription).toContain('to score your readiness');
  });

  test('asks for neither the microphone nor the location', () => {
    const names = Object.keys(ios.infoPlist).filter((name) => /Microphone|Location/.test(name));

    expect(names).toEqual([]);
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  test('declares a read permission for each Health Connect type, and no write permission', () => {
    expect(permissions.filter((name) => name.startsWith('health.')).sort()).toEqual([
      'health.READ_ACTIVE_CALORIES_BURNED',
      'health.READ_DISTANCE',
      'health.READ_ELEVATION_GAINED',
      'health.READ_EXERCISE',
      'health.READ_HEART_RATE',
      'health.READ_HEART_RATE_VARIABILITY',
      'health.READ_RESTING_HEART_RATE',
      'health.READ_SLEEP',
      'health.READ_STEPS',
    ]);
  });

  test('handles the permission rationale intent that Health Connect requires', () => {
    expect(JSON.stringify(manifest)).toContain('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE');
  });

  test('does not ask to draw over other apps', () => {
    expect(permissions).not.toContain('SYSTEM_ALERT_WINDOW');
  });

  test('targets the minimum SDK that Health Connect requires', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'android.minSdkVersion', value: '26' }),
    );
  });

  test('asks for neither the microphone nor the location', () => {
    expect(permissions.filter((name) => /RECORD_AUDIO|LOCATION|ROUTE/.test(name))).toEqual([]);
  });
});
