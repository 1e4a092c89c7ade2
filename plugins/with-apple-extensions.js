const { writeFileSync } = require('node:fs')
const path = require('node:path')

const withAppleTargets = require('@bacons/apple-targets/app.plugin')
const xcode = require('@bacons/xcode')
const { build } = require('@bacons/xcode/json')
const { IOSConfig, withFinalizedMod } = require('expo/config-plugins')

const FONT_PATHS = require('./font-paths')

const PACKAGE_NAME = 'TiptoeKit'

function linkPackage(project) {
  const { props } = project.rootObject
  const reference = xcode.XCLocalSwiftPackageReference.create(project, {
    relativePath: `../targets/${PACKAGE_NAME}`,
  })
  props.packageReferences = [...(props.packageReferences ?? []), reference]

  for (const target of props.targets) {
    const productRef = xcode.XCSwiftPackageProductDependency.create(project, {
      productName: PACKAGE_NAME,
    })
    target.props.packageProductDependencies = [
      ...(target.props.packageProductDependencies ?? []),
      productRef,
    ]
    const buildFile = xcode.PBXBuildFile.create(project, { productRef })
    target.getFrameworksBuildPhase().props.files.push(buildFile)
  }
}

/** The app loads its own fonts at run time. Every other target needs them in its bundle. */
function addFonts(project) {
  const { rootObject } = project
  const targets = rootObject.props.targets.filter(
    (target) => target !== rootObject.getMainAppTarget('ios'),
  )
  for (const fontPath of FONT_PATHS) {
    const fileRef = rootObject.props.mainGroup.createFile({
      name: path.basename(fontPath),
      path: path.posix.join('..', fontPath),
      sourceTree: 'SOURCE_ROOT',
    })
    for (const target of targets) target.getResourcesBuildPhase().createFile({ fileRef })
  }
}

/** Adds the targets in targets/, and gives each the shared Swift package and the typeface. */
module.exports = function withAppleExtensions(config) {
  // The library creates targets in alphabetical order, and the complication needs the watch app first.
  const withTargets = withAppleTargets(config)
  return withFinalizedMod(withTargets, [
    'ios',
    (modConfig) => {
      const projectPath = IOSConfig.Paths.getPBXProjectPath(modConfig.modRequest.projectRoot)
      const project = xcode.XcodeProject.open(projectPath)
      const isLinked = project.rootObject.props.packageReferences?.some(({ props }) =>
        props.relativePath?.endsWith(PACKAGE_NAME),
      )
      if (isLinked) return modConfig
      linkPackage(project)
      addFonts(project)
      writeFileSync(projectPath, build(project.toJSON()))
      return modConfig
    },
  ])
}
