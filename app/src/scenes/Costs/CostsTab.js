const CostsTab = () => null;

export default CostsTab;
