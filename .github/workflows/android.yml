name: Android build

on:
  push:
    branches: [main]
    tags: ['v*']
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    strategy:
      fail-fast: false
      matrix:
        include:
          - { name: khanak, sms: true }
          - { name: khanak-no-sms, sms: false }
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version-file: .nvmrc
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - uses: gradle/actions/setup-gradle@v4
      - run: npm ci

      - name: Restore the signing key
        env:
          KEYSTORE_BASE64: ${{ secrets.KHANAK_KEYSTORE_BASE64 }}
        run: |
          if [[ -n "$KEYSTORE_BASE64" ]]; then
            base64 --decode <<<"$KEYSTORE_BASE64" >"$RUNNER_TEMP/release.keystore"
            echo "KHANAK_KEYSTORE_FILE=$RUNNER_TEMP/release.keystore" >>"$GITHUB_ENV"
          elif [[ "$GITHUB_REF_TYPE" == tag ]]; then
            echo "::error::A tagged release needs the KHANAK_KEYSTORE_BASE64 secret"
            exit 1
          fi

      - name: Set the sync server's address
        env:
          SERVER_URL: ${{ vars.SERVER_URL }}
        run: echo "SERVER_URL=$SERVER_URL" >.env

      - name: Build the APK and the app bundle
        working-directory: android
        env:
          KHANAK_KEYSTORE_PASSWORD: ${{ secrets.KHANAK_KEYSTORE_PASSWORD }}
          KHANAK_KEY_ALIAS: ${{ secrets.KHANAK_KEY_ALIAS }}
          KHANAK_KEY_PASSWORD: ${{ secrets.KHANAK_KEY_PASSWORD }}
        run: ./gradlew :app:assembleRelease :app:bundleRelease -Pkhanak.sms=${{ matrix.sms }}

      - uses: actions/upload-artifact@v4
        with:
          name: ${{ matrix.name }}
          if-no-files-found: error
          path: |
            android/app/build/outputs/apk/release/*.apk
            android/app/build/outputs/bundle/release/*.aab
            android/app/build/outputs/mapping/release/mapping.txt
            android/app/build/generated/sourcemaps/react/release/*.map
