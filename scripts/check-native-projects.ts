/** Checks the extensions in the projects that `expo prebuild` has written to the working directory. */
import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode'
import { globSync } from 'tinyglobby'

import { expo } from '../app.json'

const [APP_GROUP] = expo.ios.entitlements['com.apple.security.application-groups']
const APP_ID = expo.ios.bundleIdentifier

const APPLE_TARGETS = [
  { name: 'Tiptoe', idSuffix: '', directories: ['_shared'], container: null },
  {
    name: 'TiptoeWidgets',
    idSuffix: '.widgets',
    directories: ['_shared', 'widgets'],
    container: 'Tiptoe',
  },
  {
    name: 'TiptoeWatch',
    idSuffix: '.watch',
    directories: ['_shared', 'watch'],
    container: 'Tiptoe',
  },
  {
    name: 'TiptoeComplication',
    idSuffix: '.watch.complication',
    directories: ['_shared', 'watch-complication'],
    container: 'TiptoeWatch',
  },
]

const readText = (filePath: string) => readFileSync(filePath, 'utf8')

function assertContains(filePath: string, text: string): void {
  assert.ok(readText(filePath).includes(text), `${filePath} does not contain '${text}'`)
}

function findContainerNames(target: PBXNativeTarget, targets: PBXNativeTarget[]): string[] {
  const isEmbeddedIn = ({ props }: PBXNativeTarget) =>
    props.buildPhases
      .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
      .flatMap((phase) => phase.props.files)
      .some((file) => file.props.fileRef === target.props.productReference)
  return targets.filter(isEmbeddedIn).map(({ props }) => props.name)
}

function checkFonts(target: PBXNativeTarget, infoPlistPath: string): void {
  const fontPaths = target
    .getResourcesBuildPhase()
    .props.files.map((file) => path.join('ios', file.props.fileRef.props.path ?? ''))
  assert.equal(fontPaths.length, 2, `${target.props.name} must bundle two fonts`)
  for (const fontPath of fontPaths) {
    assert.ok(existsSync(fontPath), `${fontPath} does not exist`)
    assertContains(infoPlistPath, path.basename(fontPath))
  }
}

function checkAppleTargets(): void {
  const project = XcodeProject.open('ios/Tiptoe.xcodeproj/project.pbxproj')
  const targets = project.rootObject.props.targets.filter((target) => PBXNativeTarget.is(target))
  assert.equal(targets.length, APPLE_TARGETS.length, 'number of Xcode targets')

  for (const { name, idSuffix, directories, container } of APPLE_TARGETS) {
    const target = targets.find(({ props }) => props.name === name)
    assert.ok(target, `Target ${name} is missing`)
    const { fileSystemSynchronizedGroups = [], packageProductDependencies = [] } = target.props
    assert.deepEqual(
      {
        directories: fileSystemSynchronizedGroups.map(({ props }) => props.path).sort(),
        packages: packageProductDependencies.map(({ props }) => props.productName),
        containers: findContainerNames(target, targets),
      },
      { directories, packages: ['TiptoeKit'], containers: container ? [container] : [] },
    )
    for (const { props } of target.props.buildConfigurationList.props.buildConfigurations) {
      const { PRODUCT_BUNDLE_IDENTIFIER, CODE_SIGN_ENTITLEMENTS, INFOPLIST_FILE } =
        props.buildSettings
      assert.equal(PRODUCT_BUNDLE_IDENTIFIER, APP_ID + idSuffix)
      assertContains(`ios/${CODE_SIGN_ENTITLEMENTS}`, `<string>${APP_GROUP}</string>`)
      if (container) checkFonts(target, `ios/${INFOPLIST_FILE}`)
    }
  }

  // These files reach the iPhone app as exceptions to the watch directory's membership.
  for (const file of globSync('_shared/*.swift', { cwd: 'targets/watch' })) {
    assertContains(project.filePath, file)
  }
  assertContains('targets/_shared/AppGroup.swift', `"${APP_GROUP}"`)
  assertContains('modules/quick-actions/ios/QuickActionsModule.swift', `"${APP_GROUP}"`)
}

function checkAndroidSurfaces(): void {
  const mainDirectory = 'android/app/src/main'
  const packagePath = expo.android.package.replaceAll('.', '/')
  assertContains(`${mainDirectory}/java/${packagePath}/widget/NurseryWidget.java`, 'QuickAction')
  assert.ok(existsSync(`${mainDirectory}/assets/fonts/Geist_600SemiBold.ttf`), 'widget font')
  assertContains(
    `${mainDirectory}/AndroidManifest.xml`,
    '<receiver android:name=".widget.NurseryWidget" android:exported="false"',
  )
  assertContains(
    `${mainDirectory}/AndroidManifest.xml`,
    'imageprovider" android:permission="android.permission.BIND_APPWIDGET"',
  )
  const moduleManifest = readText('modules/quick-actions/android/src/main/AndroidManifest.xml')
  assert.doesNotMatch(moduleManifest, /android:exported="true"/)
}

function checkScannersDisabled(): void {
  assertContains('android/gradle.properties', 'expo.camera.barcode-scanner-enabled=false')
  assertContains('android/gradle.properties', 'expo.camera.document-scanner-enabled=false')
}

checkAppleTargets()
checkAndroidSurfaces()
checkScannersDisabled()
console.log(`${APPLE_TARGETS.length} Apple targets and the Android widget are as expected.`)
