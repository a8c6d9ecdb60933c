const { Portal, PortalProvider } = require('@gorhom/portal');
const bottomSheetMock = require('@gorhom/bottom-sheet/mock');

/** The library's mock renders in place. The real sheet renders in a portal, above the screens. */
class BottomSheetModal extends bottomSheetMock.BottomSheetModal {
  render() {
    return <Portal>{this.props.children}</Portal>;
  }
}

module.exports = { ...bottomSheetMock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
