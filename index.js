import './src/device/main';
