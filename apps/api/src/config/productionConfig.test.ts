import { describe, expect, it } from 'vitest';
import { loadProductionConfig } from './productionConfig';

const environment = {
  DATABASE_URL: 'postgres://pertinho@localhost/pertinho',
  PUBLIC_URL: 'https://api.example.com/',
  TOKEN_SECRET: 'Jm0f6rX1v0m8mJm2c2y9b3Ztq0n5p7Qe1Yw4s8Uu6Ak=',
  COMPANY_NAME: 'Exemplo Ltda.',
  SUPPORT_PHONE: '+556432220000',
  SMS_URL: 'http://localhost:13013/cgi-bin/sendsms?to={phone}&text={text}',
};

describe('loadProductionConfig', () => {
  it('drops the trailing slash of PUBLIC_URL', () => {
    expect(loadProductionConfig(environment).PUBLIC_URL).toBe('https://api.example.com');
  });

  it('accepts several trusted proxies', () => {
    const TRUSTED_PROXIES = 'loopback, 10.0.0.0/8,2001:db8::1';

    const config = loadProductionConfig({ ...environment, TRUSTED_PROXIES });

    expect(config.TRUSTED_PROXIES).toBe(TRUSTED_PROXIES);
  });

  it.each(Object.keys(environment))('names %s when the environment is empty', (name) => {
    expect(() => loadProductionConfig({})).toThrow(`${name}: is required`);
  });

  it.each([
    ['TOKEN_SECRET', 'secret'],
    ['TOKEN_SECRET', 'a'.repeat(64)],
    ['PUBLIC_URL', 'http://api.example.com'],
    ['PORT', 'http'],
    ['TRUSTED_PROXIES', '1'],
    ['TRUSTED_PROXIES', 'loopback, nginx'],
    ['SMS_URL', 'https://sms.example.com/send?to={phone}'],
    ['SMS_URL', 'https://user:password@sms.example.com/send?to={phone}&text={text}'],
    ['SMS_HEADERS', 'Authorization: Bearer key'],
    ['SMS_BODY', '<sms>{phone}{text}</sms>'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => loadProductionConfig({ ...environment, [name]: value })).toThrow(`${name}: `);
  });
});
