export { AppConfigContext, useAppConfig } from './AppConfigContext';
export { getBuildConfig, type AppConfig } from './buildConfig';
